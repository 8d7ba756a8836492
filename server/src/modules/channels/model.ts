import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type NonAttribute,
    type Sequelize,
} from "sequelize";

export class Channel extends Model<InferAttributes<Channel>, InferCreationAttributes<Channel>> {
    declare id: string;
    declare userId: string;
    declare name: string;
    declare createdAt: CreationOptional<Date>;
    declare members: NonAttribute<ChannelMember[]>;

    get documentIds(): NonAttribute<string[]> {
        return this.members.toSorted((a, b) => a.position - b.position).map(({ documentId }) => documentId);
    }
}

/** Its foreign key removes a deleted Document from every Channel. */
export class ChannelMember extends Model<InferAttributes<ChannelMember>, InferCreationAttributes<ChannelMember>> {
    declare channelId: string;
    declare documentId: string;
    declare position: number;
}

/** Binds the Channel models to the database. */
export function initChannelModels(sequelize: Sequelize): void {
    Channel.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true },
            userId: DataTypes.UUID,
            name: DataTypes.TEXT,
            createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
        },
        { sequelize, tableName: "channels" },
    );
    ChannelMember.init(
        {
            channelId: { type: DataTypes.UUID, primaryKey: true },
            documentId: { type: DataTypes.UUID, primaryKey: true },
            position: DataTypes.INTEGER,
        },
        { sequelize, tableName: "channel_members" },
    );
    Channel.hasMany(ChannelMember, { as: "members", foreignKey: "channelId" });
}
